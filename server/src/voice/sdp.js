const CANDIDATE_LINE_PATTERN = /^\s*a=(candidate|end-of-candidates)/i;
const HOST_CANDIDATE_PRIORITY = 2_130_706_431;

function splitLines(sdp) {
  return sdp.split(/[\r\n]+/);
}

function isCandidateLine(line) {
  return CANDIDATE_LINE_PATTERN.test(line);
}

/**
 * The SFU learns a phone's address from its connectivity checks. With the phone's own candidates,
 * it would resolve and send packets to any host that an answer names.
 */
export function removeCandidates(sdp) {
  return splitLines(sdp)
    .filter((line) => !isCandidateLine(line))
    .join('\r\n');
}

/** Replaces the candidates of an offer with the one address at which phones reach the SFU. */
export function announceAddress(sdp, address, port) {
  const candidateLineIndex = splitLines(sdp).findIndex(isCandidateLine);
  const candidateLine = `a=candidate:1 1 UDP ${HOST_CANDIDATE_PRIORITY} ${address} ${port} typ host`;
  return splitLines(removeCandidates(sdp))
    .toSpliced(candidateLineIndex, 0, candidateLine, 'a=end-of-candidates')
    .join('\r\n');
}
