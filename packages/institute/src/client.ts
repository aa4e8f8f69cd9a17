import { bulletinCalls, type BulletinCalls } from "./bulletin";
import { createHttp, type HttpOptions } from "./http";

export type InstituteClient = BulletinCalls;

export function createInstituteClient(options: HttpOptions): InstituteClient {
  const http = createHttp(options);
  return { ...bulletinCalls(http) };
}
