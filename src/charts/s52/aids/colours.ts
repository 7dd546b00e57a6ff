/**
 * The paint of aids by day, dusk and night. S-52's own tokens will not do for small filled shapes:
 * its white is the colour of deep water, its black turns grey after dark, and its night red and
 * green are too dim on a phone to tell apart.
 */
export const AID_COLOURS = {
  AIDLN: ["#10181C", "#8CA0AB", "#505C63"],
  AIDBK: ["#10181C", "#000000", "#000000"],
  AIDWT: ["#FFFFFF", "#A9BAC3", "#5A666D"],
  AIDGY: ["#B4BEC4", "#4C5B63", "#272F33"],
  AIDRD: ["#E5303F", "#B5303F", "#7C1620"],
  AIDGN: ["#17B04B", "#23923F", "#115C26"],
  AIDYW: ["#FFDD1F", "#B3A222", "#665C10"],
  AIDOR: ["#F58220", "#B0621C", "#6E3C0E"],
  AIDBN: ["#74501F", "#A67C45", "#523A18"],
} as const;
