// For the compiler: the bundler picks the platform's own file.
export { blocker } from "./index.web";
