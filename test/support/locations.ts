export const LAKE_DISTRICT = { lat: 54.45, lon: -3.05 };
export const REYKJAVIK = { lat: 64.15, lon: -21.94 };
export const SVALBARD = { lat: 78.22, lon: 15.65 };
export const TOKYO = { lat: 35.68, lon: 139.69 };
