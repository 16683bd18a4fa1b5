import { AudienceController } from '../components/audience/AudienceController.js';
import { AudienceTile } from '../components/audience/AudienceTile.js';
import { BanListTile } from '../components/bans/BanListTile.js';
import { KickAction } from '../components/bans/KickAction.js';
import { BlockParticipantAction, BlockSenderAction } from '../components/blocks/BlockActions.js';
import { getBlockStatus } from '../components/blocks/blockStatus.js';
import { CharacterBanner } from '../components/characters/CharacterBanner.js';
import { CharacterBubble } from '../components/characters/CharacterBubble.js';
import { CharacterController } from '../components/characters/CharacterController.js';
import { CharactersSection } from '../components/characters/CharactersSection.js';
import { CharacterTiles } from '../components/characters/CharacterTiles.js';
import { ParticipantOccupation } from '../components/contacts/CardOccupation.js';
import { ContactAction } from '../components/contacts/ContactAction.js';
import { ContactRequestBanner } from '../components/contacts/ContactRequestBanner.js';
import { FACILITATION_ACTIVITY_SOURCES } from '../components/facilitation/activitySources.js';
import { FACILITATION_DRAWER_TABS } from '../components/facilitation/drawerTabs.js';
import { HandButton } from '../components/hands/HandButton.js';
import { HandNotice } from '../components/hands/HandNotice.js';
import { getHandStatus } from '../components/hands/handStatus.js';
import { InviteReminder } from '../components/invites/InviteReminder.js';
import { InviteTile } from '../components/invites/InviteTile.js';
import { LocationContentTaps } from '../components/locationObjects/LocationContentTaps.js';
import { PollBanner } from '../components/polls/PollBanner.js';
import { PollTile } from '../components/polls/PollTile.js';
import { CONTENT_LIST_TAB } from '../components/presenting/listView/ContentTab.js';
import { StreamPreview } from '../components/presenting/listView/StreamPreview.js';
import { ObjectPanel } from '../components/presenting/objects/ObjectPanel.js';
import { ObjectTouchLayer } from '../components/presenting/objects/ObjectTouchLayer.js';
import { SelectionMarker } from '../components/presenting/objects/SelectionMarker.js';
import { PlacedObjectsTile, PresentingTiles } from '../components/presenting/PresentingTiles.js';
import { PlacedObjectsLayer } from '../components/presenting/scene/PlacedObjectsLayer.js';
import { StreamScreensLayer } from '../components/presenting/scene/StreamScreensLayer.js';
import { SessionStreamViewer } from '../components/presenting/streams/SessionStreamViewer.js';
import { StreamBanner } from '../components/presenting/streams/StreamBanner.js';
import { StreamVideoPlayer } from '../components/presenting/video/StreamVideoPlayer.js';
import { StreamVideoUnderlay } from '../components/presenting/video/StreamVideoUnderlay.js';
import { QuestionsButton } from '../components/questions/QuestionsButton.js';
import { ReactionButton } from '../components/reactions/ReactionButton.js';
import { ReactionLayer } from '../components/reactions/ReactionLayer.js';
import { RecordingBadge } from '../components/recordings/live/RecordingBadge.js';
import { RecordingBanner } from '../components/recordings/live/RecordingBanner.js';
import { RecordingController } from '../components/recordings/live/RecordingController.js';
import { RecordTile } from '../components/recordings/live/RecordTile.js';
import {
  ReportMessageAction,
  ReportParticipantAction,
  ReportReplyAction,
} from '../components/reports/WorldReportActions.js';
import { RoleActions } from '../components/roles/RoleActions.js';
import { RoleController } from '../components/roles/RoleController.js';
import {
  EndSessionTile,
  LocationTile,
  SettingsTile,
} from '../components/sessions/SessionMenuTiles.js';
import { AudienceNotice } from '../components/voice/AudienceNotice.js';
import { HostMicrophoneActions } from '../components/voice/HostMicrophoneActions.js';
import { getMicrophoneStatus } from '../components/voice/microphoneStatus.js';
import { MuteButton } from '../components/voice/MuteButton.js';
import { MuteParticipantAction } from '../components/voice/MuteParticipantAction.js';
import { VoiceBanner } from '../components/voice/VoiceBanner.js';
import { VoiceController } from '../components/voice/VoiceController.js';
import { CORE_ACTIVITY_SOURCES } from '../components/world/activity/coreActivitySources.js';
import { ChatBubble } from '../components/world/chat/ChatBubble.js';
import { CopyMessageAction } from '../components/world/chat/CopyMessageAction.js';
import { GraphicsFailureBanner } from '../components/world/listView/GraphicsFailureBanner.js';
import { ViewModeTile } from '../components/world/listView/ViewModeTile.js';
import { LeaveTile } from '../components/world/menu/LeaveTile.js';
import { WalkOverAction } from '../components/world/people/WalkOverAction.js';
import { SeatTile } from '../components/world/seats/SeatTile.js';

/**
 * What features add to World view, in display order. An entry is a component unless its list says
 * otherwise, and it returns null when it does not apply.
 */
export const WORLD_EXTENSIONS = {
  /** Mounted for the whole session, above the controls. For effects, panels and full-screen views. */
  controllers: [
    VoiceController,
    RoleController,
    RecordingController,
    StreamVideoPlayer,
    SessionStreamViewer,
    CharacterController,
    AudienceController,
  ],

  /** React Three Fiber components. They mount only while GL draws the scene. */
  sceneLayers: [PlacedObjectsLayer, SelectionMarker, StreamScreensLayer],

  /** Native views behind the GL view. */
  underlays: [StreamVideoUnderlay],

  /** Native views between the scene and the controls, such as a WorldAnchor. */
  overlays: [ReactionLayer, ChatBubble, ObjectTouchLayer, LocationContentTaps, CharacterBubble],

  /** Before the participant count in the top bar. */
  subtitleBadges: [RecordingBadge],

  /** Below the top bar. */
  banners: [
    RecordingBanner,
    GraphicsFailureBanner,
    VoiceBanner,
    StreamBanner,
    ObjectPanel,
    PollBanner,
    ContactRequestBanner,
    HandNotice,
    AudienceNotice,
    InviteReminder,
    CharacterBanner,
  ],

  /** 64-point buttons after the chat button. */
  primaryActions: [MuteButton],

  /** 48-point buttons above the primary action, or beside it in landscape. */
  secondaryActions: [ReactionButton, QuestionsButton, HandButton],

  /** The main tools of the menu. Each renders a MenuTile. */
  menuTiles: [RecordTile, PresentingTiles, LocationTile, InviteTile, SettingsTile],

  /** MenuTiles after `menuTiles`, which a host sees as pills. */
  menuShortcuts: [
    PlacedObjectsTile,
    PollTile,
    AudienceTile,
    BanListTile,
    CharacterTiles,
    SeatTile,
    ViewModeTile,
    LeaveTile,
    EndSessionTile,
  ],

  /** Objects `{ id, label, Component, isAvailable(worldState) }`, after the Chat tab. */
  drawerTabs: FACILITATION_DRAWER_TABS,

  /** Above the people in list view. */
  listHeaders: [StreamPreview],

  /** Objects `{ id, label, Component }`, between list view's People and Places tabs. */
  listTabs: [CONTENT_LIST_TAB],

  /** Sections of list view's Places tab. */
  placeSections: [CharactersSection],

  /** ActivitySource objects. List view shows their activities, and screen readers speak them. */
  activitySources: [...CORE_ACTIVITY_SOURCES, ...FACILITATION_ACTIVITY_SOURCES],

  /** Beside the heading of the participant list. */
  peopleActions: [HostMicrophoneActions],

  /** Functions `(participant, worldState) => ({ icon, label, color?, isSubtitle? }) | null`. */
  participantStatuses: [getBlockStatus, getMicrophoneStatus, getHandStatus],

  /** Below the name on a participant's card. Props: `participant`. */
  participantDetails: [ParticipantOccupation],

  /** ListRows on another participant's card. Props: `participant`, `onClose`. */
  participantActions: [
    WalkOverAction,
    ContactAction,
    MuteParticipantAction,
    RoleActions,
    KickAction,
    BlockParticipantAction,
    ReportParticipantAction,
  ],

  /** ListRows for a pressed chat message. Props: `message`, `onClose`. */
  messageActions: [CopyMessageAction, ReportMessageAction, BlockSenderAction],

  /** Pill Buttons below an AI character's reply. Props: `exchange`, `onClose`. */
  replyActions: [ReportReplyAction],
};
