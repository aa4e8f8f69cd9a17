export { EmergencyNumbers } from "./EmergencyNumbers";
export { PositionCard } from "./PositionCard";
export { ReportChecklist } from "./ReportChecklist";
