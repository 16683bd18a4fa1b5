/** How each visibility is named, explained to its host and marked beside a title. */
export const VISIBILITIES = {
  public: { label: 'Public', description: 'Listed in Explore. Anyone can join.' },
  org: {
    label: 'Organisation',
    description: 'Only members of your organisation can see it and join.',
    mark: { icon: 'domain', label: 'Organisation only' },
  },
  private: {
    label: 'Private',
    description: 'Hidden from Explore. Only people with an invite link can join.',
    mark: { icon: 'eye-off', label: 'Private' },
  },
  password: {
    label: 'Password',
    description: 'Listed in Explore with a lock. Anyone with the password can join.',
    mark: { icon: 'lock', label: 'Needs a password' },
  },
};

function formatOccupancy({ participantCount, maxParticipants }) {
  return participantCount === 0 ? 'Empty' : `${participantCount} of ${maxParticipants}`;
}

/** Returns a session's location and occupancy, for example "Enterprise Plaza · 8 of 20". */
export function describeSession(session) {
  return `${session.location.name} · ${formatOccupancy(session)}`;
}
