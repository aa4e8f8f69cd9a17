// Child process: makes the client call in argv with stdin as the response body, and prints the outcome.
import { createInstituteClient } from "@lavina/institute";
import { readFileSync } from "node:fs";

const [callName, ...args] = JSON.parse(process.argv[2]);
const chunks = [{ value: readFileSync(0) }, { done: true }];
// Node's own `Response` needs WebAssembly, which --jitless turns off.
const response = {
  ok: true,
  status: 200,
  headers: { get: () => null },
  body: { getReader: () => ({ read: async () => chunks.shift() }) },
};

const client = createInstituteClient({
  baseUrl: "http://institute.test",
  fetch: async () => response,
});
client[callName](...args).then(
  () => process.stdout.write("accepted"),
  (error) => process.stdout.write(error.reason ?? error.stack),
);
