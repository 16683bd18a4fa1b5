export const COMMUNITY_RULES = [
  {
    icon: 'handshake-outline',
    title: 'Treat people as colleagues',
    subtitle: "Don't harass, threaten or follow anyone who asks you to stop.",
  },
  {
    icon: 'earth',
    title: 'No hate',
    subtitle: "Don't attack anyone for who they are or what they believe.",
  },
  {
    icon: 'briefcase-outline',
    title: 'Keep it fit for work',
    subtitle: 'Nothing sexual, violent or illegal in your name, voice, messages or uploads.',
  },
  {
    icon: 'account-check-outline',
    title: 'Be yourself',
    subtitle: 'No spam, no scams and no pretending to be someone else.',
  },
  {
    icon: 'lock-outline',
    title: 'Respect privacy',
    subtitle: "Share other people's details or work only with their permission.",
  },
];

export const SAFETY_TOOLS = [
  {
    icon: 'cancel',
    title: 'Block them',
    subtitle: "Tap their name in a session. You won't hear each other, and they aren't told.",
  },
  {
    icon: 'flag-outline',
    title: 'Report it',
    subtitle:
      'Report a person, a message, an upload or an AI reply. It can be removed, and the account suspended.',
  },
];
