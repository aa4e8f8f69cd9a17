import bulletin from "./bulletin.json";
import common from "./common.json";
import explain from "./explain.json";

export const it = { bulletin, common, explain };
