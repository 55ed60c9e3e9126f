import { fillEmptyWidgets } from "./index.ios";

fillEmptyWidgets().catch((error: unknown) => console.warn(error));
