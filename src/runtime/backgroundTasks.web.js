// A browser never wakes a page, so there are no tasks to define.
export {};
