export { PassThrough } from "../../components";
