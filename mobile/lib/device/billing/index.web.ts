export { pretendBilling as billing } from "./pretend";
