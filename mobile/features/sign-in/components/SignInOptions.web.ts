export { LocalSignIn as SignInOptions } from "./LocalSignIn";
