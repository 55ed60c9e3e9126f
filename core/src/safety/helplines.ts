export interface Help {
  /** Who answers. */
  name: string;
  /** As it is written locally. Null where the region has no line listed here. */
  phone: string | null;
  /** Whether `phone` also takes text messages. */
  takesTexts: boolean;
  url: string;
  /** Null where the region is not listed here. */
  emergency: string | null;
}

export const DIRECTORY_URL = "https://findahelpline.com";

const samaritans = {
  name: "Samaritans",
  phone: "116 123",
  takesTexts: false,
  url: "https://www.samaritans.org",
};

const BY_REGION = new Map<string, Help>([
  [
    "US",
    {
      name: "988 Suicide & Crisis Lifeline",
      phone: "988",
      takesTexts: true,
      url: "https://988lifeline.org",
      emergency: "911",
    },
  ],
  [
    "CA",
    {
      name: "9-8-8 Suicide Crisis Helpline",
      phone: "988",
      takesTexts: true,
      url: "https://988.ca",
      emergency: "911",
    },
  ],
  ["GB", { ...samaritans, emergency: "999" }],
  ["IE", { ...samaritans, emergency: "112" }],
  [
    "AU",
    {
      name: "Lifeline",
      phone: "13 11 14",
      takesTexts: false,
      url: "https://www.lifeline.org.au",
      emergency: "000",
    },
  ],
  [
    "NZ",
    {
      name: "Need to Talk",
      phone: "1737",
      takesTexts: true,
      url: "https://1737.org.nz",
      emergency: "111",
    },
  ],
]);

const ELSEWHERE: Help = {
  name: "Find A Helpline",
  phone: null,
  takesTexts: false,
  url: DIRECTORY_URL,
  emergency: null,
};

/** The crisis line and emergency number for an ISO 3166 country code. */
export function helpFor(region: string | null | undefined): Help {
  const code = region?.trim().toUpperCase() ?? "";
  return BY_REGION.get(code === "UK" ? "GB" : code) ?? ELSEWHERE;
}
