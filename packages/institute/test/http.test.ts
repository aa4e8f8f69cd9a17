import { startInstitute } from "../../../dev/institute";
import { createInstituteClient } from "../src";

let institute, client;
beforeEach(async () => {
  institute = await startInstitute();
  client = createInstituteClient({ baseUrl: institute.url });
});
afterEach(() => {
  jest.useRealTimers();
  institute.close();
});

it("answers an unchanged bulletin with the cached one, but not in another language", async () => {
  const cached = await client.getIssue("en");
  expect(await client.getIssue("en", { cached })).toBe(cached);
  expect((await client.getIssue("fr", { cached })).lang).toBe("fr");
});

it("gives up after 60 s, even on a fetch that ignores its signal", async () => {
  jest.useFakeTimers();
  const stuck = createInstituteClient({
    baseUrl: institute.url,
    fetch: () => new Promise(() => {}),
  });
  const failed = jest.fn();
  stuck.getIssue("en").catch(failed);
  await jest.advanceTimersByTimeAsync(59_999);
  expect(failed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(failed.mock.calls[0][0].reason).toBe("timeout");
});
