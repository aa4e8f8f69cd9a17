// Builds the browser entry as a release and serves it, for tests, screenshots and timings.
import { serve } from "@hono/node-server";
import { serveStatic } from "@hono/node-server/serve-static";
import { Hono } from "hono";
import path from "node:path";
import { ROOT, runExpo } from "./expo";

runExpo("dev", ["export", "--platform", "web"]).on("exit", (code) => {
  if (code !== 0) process.exit(1);
  const app = new Hono().use(
    serveStatic({ root: path.join(ROOT, "dev/dist") }),
  );
  serve({
    fetch: app.fetch,
    hostname: "127.0.0.1",
    port: Number(process.argv[2]),
  });
});
