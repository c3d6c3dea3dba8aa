import { useState } from 'react';

import {
  FEEDBACK_KINDS,
  type FeedbackDraft,
  type FeedbackKind,
  type FeedbackTopic,
} from '../../domain/api-schemas';
import type { Poem } from '../../domain/poem';
import { useServices } from '../../services/services';

/** A card error needs `poem`, and no other kind carries the poem or the topics. */
export function useFeedbackDraft(poem: Poem | undefined) {
  const { appInfo } = useServices();
  const [selectedKind, setKind] = useState<FeedbackKind>('cardError');
  const [topics, setTopics] = useState<FeedbackTopic[]>([]);
  const [text, setText] = useState('');

  const availableKinds = FEEDBACK_KINDS.filter((kind) => poem || kind !== 'cardError');
  const kind = availableKinds.includes(selectedKind) ? selectedKind : 'bug';
  const reportedPoem = kind === 'cardError' ? poem : undefined;
  const draft = {
    kind,
    poemNumber: reportedPoem?.number ?? null,
    topics: reportedPoem ? topics : [],
    text,
    appVersion: appInfo.version,
  } satisfies FeedbackDraft;

  return { draft, availableKinds, reportedPoem, setKind, setTopics, setText };
}
