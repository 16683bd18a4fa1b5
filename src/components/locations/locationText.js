const SCOPE_LABELS = { public: 'Public', org: 'Members only', private: 'Only you' };

/** Returns who a Location belongs to and who sees it, for example "Acme · Members only". */
export function describeLocation({ kind, scope, ownerOrgName }) {
  if (kind === 'plaza') return 'Public plaza';
  return [ownerOrgName, SCOPE_LABELS[scope]].filter(Boolean).join(' · ');
}
