import { MOCKUPS_BY_TAB } from "../../app/utils/mockups/mockupCatalog";

export function findMockup(mockupId) {
  return Object.values(MOCKUPS_BY_TAB)
    .flat()
    .find((mockup) => mockup.id === mockupId);
}
