import { ImageManipulator } from "expo-image-manipulator";
import * as picker from "expo-image-picker";

import { pickPhoto } from "./pick";

const mockDeleted: string[] = [];

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: async () => ({ granted: false }),
  requestMediaLibraryPermissionsAsync: async () => ({ granted: true }),
  launchImageLibraryAsync: jest.fn(async () => ({ assets: [{ uri: "cache/original" }] })),
}));
jest.mock("expo-image-manipulator", () => ({
  SaveFormat: { JPEG: "jpeg" },
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock("expo-file-system", () => ({
  File: function (uri: string) {
    return { bytes: async () => uri, delete: () => mockDeleted.push(uri) };
  },
}));

function image({ width, height }) {
  const saveAsync = async () => ({ uri: `cache/${width}x${height}` });
  return { resize: image, renderAsync: async () => ({ width, height, saveAsync }) };
}

beforeEach(() => void mockDeleted.splice(0));

test("it reads the shrunk photo, and leaves no copy in the cache", async () => {
  ImageManipulator.manipulate.mockReturnValue(image({ width: 3000, height: 4000 }));
  expect(await pickPhoto("library")).toBe("cache/1200x1600");
  expect(mockDeleted).toEqual(["cache/original", "cache/1200x1600"]);
});

test("a photo that cannot be decoded leaves no copy either", async () => {
  ImageManipulator.manipulate.mockReturnValue({
    renderAsync: () => Promise.reject(new Error("Corrupt")),
  });
  await expect(pickPhoto("library")).rejects.toThrow("Corrupt");
  expect(mockDeleted).toEqual(["cache/original"]);
});

test("a refusal and a cancelled picker are told apart", async () => {
  picker.launchImageLibraryAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect([await pickPhoto("camera"), await pickPhoto("library")]).toEqual(["denied", "cancelled"]);
});
