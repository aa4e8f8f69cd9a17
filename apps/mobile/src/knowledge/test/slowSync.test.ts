import { article } from "../../../../../test/support/knowledge";
import { storeContext } from "../../../../../test/support/phone";
import { after, stopTheClock } from "../../map/test/fixtures";
import { createSettingsStore } from "../../settings/store";
import { createKnowledgeStore } from "../store";

const LATENCY_MS = 40_000;

stopTheClock();

it("does not restart a sync whose requests together exceed the request timeout", async () => {
  const fetch = jest
    .fn(after(LATENCY_MS, () => Response.json(article())))
    .mockImplementationOnce(
      after(LATENCY_MS, () => Response.json({ articles: [article()] })),
    );
  const context = storeContext({ fetch });
  const { library } = createKnowledgeStore(context, {
    settings: createSettingsStore(context),
  });

  void library.refresh();
  await jest.advanceTimersByTimeAsync(70_000);
  void library.refresh();
  await jest.advanceTimersByTimeAsync(15_000);
  expect(library.getState().cached?.value.articles).toEqual([article()]);
});
