// Parses all Swift and Kotlin. This finds broken syntax, but no wrong type or missing name.
import assert from "node:assert/strict";
import { spawnSync } from "node:child_process";
import { readdirSync, readFileSync } from "node:fs";
import { join } from "node:path";
import { test } from "node:test";
import projectRoot from "../support/projectRoot.cjs";

const PARSE_SWIFT = `
import sys, tree_sitter, tree_sitter_swift
parser = tree_sitter.Parser(tree_sitter.Language(tree_sitter_swift.language()))
sys.exit(parser.parse(sys.stdin.buffer.read()).root_node.has_error)`;
const PARSERS = {
  ".swift": ["python3", "-c", PARSE_SWIFT],
  ".kt": ["ktlint", "--stdin", "--log-level=error"],
};

const sourceFiles = ["modules", "targets"].flatMap((folder) =>
  readdirSync(join(projectRoot, folder), { recursive: true }).map((path) => join(folder, path)),
);

function parse([program, ...options], input) {
  const { error, status, stdout, stderr } = spawnSync(program, options, { input });
  if (error) throw new Error(`${program} could not run. .ci/native installs it.`, { cause: error });
  return { isValid: status === 0, output: `${stdout}${stderr}` };
}

for (const [extension, command] of Object.entries(PARSERS)) {
  const paths = sourceFiles.filter((path) => path.endsWith(extension));
  const read = (path) => readFileSync(join(projectRoot, path), "utf8");

  for (const path of paths) {
    test(`${path} parses`, () => {
      const { isValid, output } = parse(command, read(path));
      assert.ok(isValid, output || "It has a syntax error.");
    });
  }

  test(`a ${extension} file without its last brace is refused`, () => {
    assert.equal(parse(command, read(paths[0]).replace(/}\s*$/, "")).isValid, false);
  });
}
