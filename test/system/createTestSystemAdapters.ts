export { createSimulatedSystem as createTestSystemAdapters } from "../../dev/system/simulatedSystem";
