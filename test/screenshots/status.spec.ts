import { test } from "./walk";

test("status", async ({ app, walk }) => {
  await app.setTime("2027-01-06T17:02+01:00");
  await walk.launch({ lateIssue: "tendency", wasAskedForLocation: true });
  await walk.stop("awaited", "status.awaited.title");
  await walk.launch({ lateIssue: "no" });
  await walk.stop("evening", "status.issuedAndValid");
  await walk.launch({ lateIssue: "previous" });
  await walk.stop("stale-reply", "common.rejected.staleReply");

  await app.setTime("2027-01-07T08:02+01:00");
  await walk.launch();
  await walk.stop("update-late", "status.lastChecked");
  await walk.launch({ fault: "loginPage" });
  await walk.stop("update-due-login", "common.loginNeeded");

  await walk.launch({ fault: "none", lateIssue: "no", bulletin: "spring" });
  await walk.see("bulletin.period.earlier");
  await walk.stop("changed");
  await app.openRegion("Davos");
  await walk.stop("changes", "changes.titleSameDay");

  await app.setTime("2027-01-05T08:00+01:00");
  await walk.launch({ airplaneMode: true });
  await walk.stop("clock-set-back", "status.clockSetBack");

  await app.setTime("2027-01-07T16:00+01:00");
  await walk.launch({ airplaneMode: false });
  await walk.see("status.issuedAndValid");
  await app.setTime("2027-01-07T17:02+01:00");
  await walk.launch({ lateIssue: "empty" });
  await walk.stop("issue-late", "status.lastChecked");
  await app.setTime("2027-01-08T06:00+01:00");
  await walk.launch({ airplaneMode: true });
  await walk.stop("outdated-offline", "common.offline");
});
