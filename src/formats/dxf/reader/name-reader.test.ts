import { NameReader } from "./name-reader";
import { StringDecoder } from "./string-decoder";

function readNames(source) {
  const bytes = new TextEncoder().encode(source);
  const reader = new NameReader(bytes, "\n".charCodeAt(0), new StringDecoder(bytes));
  const names = [];
  for (let start = 0; start < bytes.length; start = reader.nameEnd + 1) {
    names.push(reader.readName(start));
  }
  return names;
}

test("tells a name from one that starts with it", () => {
  expect(readNames("WALL\nWALLS\nWALL\nWALLS\n")).toEqual(["WALL", "WALLS", "WALL", "WALLS"]);
});

test("reads a known name that ends the file without a terminator", () => {
  expect(readNames("EOF\nEOF")).toEqual(["EOF", "EOF"]);
});

test("reads more names than its trie holds", () => {
  const names = Array.from({ length: 6000 }, (_, index) => `${index % 3000}-layer`);

  expect(readNames(names.join("\n"))).toEqual(names);
});

test("reads a name that is longer than its trie holds", () => {
  const name = "A".repeat(10_000);

  expect(readNames(`${name}\n${name}\n`)).toEqual([name, name]);
});
