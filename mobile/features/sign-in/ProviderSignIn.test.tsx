import { createHash } from "node:crypto";

import { GoogleSignin } from "@react-native-google-signin/google-signin";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { signInAsync } from "expo-apple-authentication";

import { ApiError } from "@/lib/api/errors";
import { signIn } from "@/lib/session/session";

import { SignInOptions } from "./components/SignInOptions";

jest.mock("@/lib/api/client", () => jest.requireActual("@/lib/api/errors"));
jest.mock("@/lib/session/session", () => ({ signIn: jest.fn() }));
jest.mock("expo-localization", () => ({ getCalendars: () => [{ timeZone: "Europe/London" }] }));
jest.mock("expo-crypto", () => {
  const crypto = jest.requireActual("node:crypto");
  return {
    CryptoDigestAlgorithm: { SHA256: "sha256" },
    randomUUID: crypto.randomUUID,
    digestStringAsync: async (kind, text) => crypto.createHash(kind).update(text).digest("hex"),
  };
});
jest.mock("expo-apple-authentication", () => ({
  ...jest.requireActual("expo-apple-authentication"),
  AppleAuthenticationButton: "Apple",
  signInAsync: jest.fn(),
}));
jest.mock("@react-native-google-signin/google-signin", () => ({
  GoogleSigninButton: Object.assign(({ onPress }) => mockHost("Google", { onPress }), { Size: {} }),
  GoogleSignin: {
    configure: jest.fn(),
    hasPlayServices: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(),
  },
}));

const mockHost = (Name: any, props: object) => <Name {...props} />;
const choose = (name: string) =>
  act(async () => screen.UNSAFE_getByType(name as never).props.onPress());
const google = (response: object) =>
  jest.mocked(GoogleSignin.signIn).mockResolvedValue(response as never);

beforeEach(() => {
  jest.clearAllMocks();
  render(<SignInOptions />);
});

test("Apple gets the nonce's hash, and the server the nonce and the code", async () => {
  const credential = { identityToken: "token", authorizationCode: "code" };
  jest.mocked(signInAsync).mockResolvedValue(credential as never);
  await choose("Apple");
  const [body] = jest.mocked(signIn).mock.calls[0]!;
  expect(body).toMatchObject({ provider: "apple", idToken: "token", authorizationCode: "code" });
  const nonce = createHash("sha256").update(String(body.nonce)).digest("hex");
  expect(signInAsync).toHaveBeenCalledWith({ nonce });
});

test("backing out of either is no error", async () => {
  jest.mocked(signInAsync).mockRejectedValue({ code: "ERR_REQUEST_CANCELED" });
  google({ type: "cancelled", data: null });
  await choose("Apple");
  await choose("Google");
  expect(signIn).not.toHaveBeenCalled();
  expect(screen.queryByText("Could not sign in")).toBeNull();
});

test("a refusal is shown, and the retry fetches a fresh token", async () => {
  google({ type: "success", data: { idToken: "old" } });
  jest.mocked(signIn).mockRejectedValueOnce(new ApiError(401, "unauthorized", "It has expired."));
  await choose("Google");
  expect(screen.getByText("It has expired.")).toBeOnTheScreen();

  google({ type: "success", data: { idToken: "new" } });
  await act(async () => fireEvent.press(screen.getByText("Try again")));
  const body = { provider: "google", idToken: "new", timezone: "Europe/London" };
  expect(signIn).toHaveBeenLastCalledWith(body);
});
