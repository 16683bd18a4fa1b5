/** By template id, which is also the scene id. */
const TEMPLATES = {
  workshop: { name: 'Workshop room', description: 'Tables for group work' },
  auditorium: { name: 'Auditorium', description: 'Talks and town halls' },
  expoHall: { name: 'Expo hall', description: 'Booths and a keynote' },
  central: { name: 'Central Plaza', description: 'Gardens for meetups' },
  enterprise: { name: 'Enterprise Plaza', description: 'Launches in the city' },
  education: { name: 'Education Plaza', description: 'A campus with a lab' },
  creative: { name: 'Creative Plaza', description: 'Concerts at night' },
};

function formatTemplateSummary(scenes, id) {
  const { coverUrl, layout } = scenes.get(id);
  return { id, ...TEMPLATES[id], coverUrl, seatCount: layout.seats.length };
}

export function registerLocationTemplateRoutes({ router, scenes }) {
  router.get('/location-templates', (_request, response) => {
    const items = Object.keys(TEMPLATES).map((id) => formatTemplateSummary(scenes, id));
    response.json({ items, nextCursor: null });
  });

  router.get('/location-templates/:templateId', (request, response) => {
    const { templateId } = request.params;
    response.json({ ...formatTemplateSummary(scenes, templateId), ...scenes.get(templateId) });
  });
}
