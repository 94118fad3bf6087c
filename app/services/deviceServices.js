import { excludeFromBackup } from "../../modules/backup-exclusion";
import { createDrop } from "./drop";
import { createFiles } from "./files";
import { createKeyboard } from "./keyboard";
import { createPurchases } from "./purchases";
import { createSdkServices } from "./sdkServices";

export function createDeviceServices() {
  return {
    ...createSdkServices(createFiles({ excludeFromBackup })),
    drop: createDrop(),
    keyboard: createKeyboard(),
    purchases: createPurchases(),
  };
}
