/** By `ReportKind`. */
export const REPORT_KINDS = {
  user: { label: 'Person', noun: 'person', icon: 'account-outline' },
  message: { label: 'Message', noun: 'message', icon: 'message-text-outline' },
  content: { label: 'Content', noun: 'item', icon: 'image-outline' },
  aiReply: { label: 'AI reply', noun: 'reply', icon: 'robot-outline' },
};

/** By `ReportReason`, in display order. */
export const REPORT_REASON_LABELS = {
  harassment: 'Harassment or threats',
  hate: 'Hate speech',
  explicit: 'Sexual or violent content',
  spam: 'Spam or a scam',
  other: 'Something else',
};
