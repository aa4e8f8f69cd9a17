import bulletin from "./bulletin.json";
import changes from "./changes.json";
import common from "./common.json";
import detail from "./detail.json";
import emergency from "./emergency.json";
import explain from "./explain.json";
import knowledge from "./knowledge.json";
import links from "./links.json";
import map from "./map.json";
import more from "./more.json";
import offline from "./offline.json";
import shop from "./shop.json";
import status from "./status.json";
import tours from "./tours.json";
import weather from "./weather.json";

export const it = {
  bulletin,
  changes,
  common,
  detail,
  emergency,
  explain,
  knowledge,
  links,
  map,
  more,
  offline,
  shop,
  status,
  tours,
  weather,
};
