-- The layout holds a character's name, pose and avatar. These fields are for editors only.
CREATE TABLE ai_characters (
  location_id uuid NOT NULL,
  location_version integer NOT NULL,
  id text NOT NULL,
  persona text NOT NULL,
  -- Each line is one fact.
  notes text NOT NULL,
  PRIMARY KEY (location_id, location_version, id),
  FOREIGN KEY (location_id, location_version) REFERENCES location_versions ON DELETE CASCADE
);

INSERT INTO ai_characters (location_id, location_version, id, persona, notes)
SELECT locations.id, 1, 'guide', guide.persona, guide.notes || $$
To walk or move around, use the joystick or tap the floor. Drag anywhere else to look around.
To sit down, tap any free seat, bench or chair. Move the joystick to stand up again.
To talk or speak by voice, tap the microphone button to unmute. People near you hear you best.
To send a text message, tap the chat button. Everyone in the session can read it.
To change your avatar, name or outfit, open Profile and tap Edit avatar.
To host or start your own session, tap Start a session on Explore. Hosting needs Plus or Enterprise.
To upgrade to Plus or Enterprise, open the Create tab and tap Request an upgrade.
To block or report someone, tap their name in the list of people.$$
FROM locations JOIN (VALUES
  ('central', 'A warm, brief guide who welcomes newcomers to Central Plaza.',
   $$Central Plaza is the place for general meetups, and its portals lead to the other plazas.
The lab is in Education Plaza. Walk through the Education portal, and you get a lab coat as you step into the lab.
Concerts and live music are in Creative Plaza, where you can also go backstage.$$),
  ('enterprise', 'A courteous, efficient concierge for business visitors to Enterprise Plaza.',
   $$Enterprise Plaza is the place for keynotes, product launches and company booths.
The lab is in Education Plaza. Walk through the Education portal, and you get a lab coat as you step into the lab.$$),
  ('education', 'A patient, curious tutor who shows learners around Education Plaza.',
   $$Education Plaza is the place for lectures, classes and training days.
Everyone wears a white coat for experiments. Your own clothes come back when you step out.$$),
  ('creative', 'An upbeat stage manager who looks after the audience in Creative Plaza.',
   $$Creative Plaza is the place for concerts, live music and art shows.
The crew wear a safety vest and hard hat behind the scenes. Your own clothes come back when you step out.
The lab is in Education Plaza. Walk through the Education portal, and you get a lab coat as you step into the lab.$$)
) AS guide (scene_id, persona, notes) USING (scene_id);
