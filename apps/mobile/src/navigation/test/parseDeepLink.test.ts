import { parseDeepLink } from "../links/parseDeepLink";

it.each([
  ["lavina://tour/SKI2027", { kind: "tour", code: "SKI2027" }],
  ["Lavina://Tour/ski-2027/?from=mail", { kind: "tour", code: "SKI2027" }],
  ["lavina://region/ch-5123", { kind: "region", regionId: "CH-5123" }],
])("parses %s", (url, expected) => {
  expect(parseDeepLink(url)).toEqual(expected);
});

it.each([
  "lavina://tour/",
  "lavina://tour/AB",
  "lavina://tour/../purchases",
  "lavina://tour/SKI%2F2027",
  "lavina://region/CH-5123/weather",
  `lavina://region/${"1".repeat(41)}`,
  "lavina://shop/tiles4000",
])("rejects %s", (url) => {
  expect(parseDeepLink(url)).toEqual({ kind: "invalid" });
});

it.each(["lavina://", "exp+lavina://expo-development-client/"])(
  "ignores %s",
  (url) => {
    expect(parseDeepLink(url)).toBeNull();
  },
);
