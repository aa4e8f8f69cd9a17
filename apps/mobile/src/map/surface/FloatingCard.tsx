export { FloatingCard } from "../../components";
