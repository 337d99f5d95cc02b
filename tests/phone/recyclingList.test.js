import { fireEvent, render, screen } from "@testing-library/react-native";
import { Text } from "react-native";
import { RecyclingList } from "../../src/components/kit/RecyclingList.js";

const SIZE = { nativeEvent: { layout: { x: 0, y: 0, width: 360, height: 60 } } };

jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const measure = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: measure(700),
    measureFirstChildLayout: measure(700),
    measureItemLayout: measure(60),
  };
});

const listOf = (data) => (
  <RecyclingList data={data} renderItem={({ item }) => <Text>{item}</Text>} />
);

test("a size that is reported after its row has gone is ignored", () => {
  render(listOf(["BAW1", "EZY2", "RYR3"]));
  let cell = screen.getByText("RYR3");
  while (!cell.props.onLayout) cell = cell.parent;
  const { onLayout } = cell.props;
  fireEvent(cell, "layout", SIZE);

  screen.rerender(listOf(["BAW1"]));
  expect(screen.queryByText("RYR3")).toBeNull();
  expect(() => onLayout(SIZE)).not.toThrow();
});
