import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ActionSheet } from '../../ui/ActionSheet.js';
import { CardSkeleton } from '../../ui/CardSkeleton.js';
import { EmptyState } from '../../ui/EmptyState.js';
import { PagedList } from '../../ui/PagedList.js';
import { useDraftsQuery } from '../api.js';
import { useSheetState } from '../sheets/useSheetState.js';
import { DraftCard } from './DraftCard.js';
import { useDraftActions } from './useDraftActions.js';

const CARD_HEIGHT = 176;

/** The user's locations and, for an admin, all of their organisation's. */
export function WorldsSegment() {
  const navigation = useNavigation();
  const query = useDraftsQuery();
  const { openEditor, listActions } = useDraftActions();
  const menuSheet = useSheetState();
  const [menuDraft, setMenuDraft] = useState(null);

  function openMenu(draft) {
    setMenuDraft(draft);
    menuSheet.open();
  }

  return (
    <>
      <PagedList
        query={query}
        grouped={false}
        renderItem={({ item }) => (
          <DraftCard
            draft={item}
            onPress={() => openEditor(item)}
            onOpenMenu={() => openMenu(item)}
          />
        )}
        skeleton={<CardSkeleton cardCount={3} columnCount={1} cardHeight={CARD_HEIGHT} />}
        errorTitle="Your worlds didn't load"
        offlineTitle="Your worlds need a connection"
        empty={
          <EmptyState
            icon="earth-plus"
            title="Build a world of your own"
            message="Start from a template, add your brand and content, and invite people in. It takes about five minutes."
            actionLabel="Choose a template"
            onAction={() => navigation.navigate('NewWorld')}
          />
        }
      />
      {menuDraft && (
        <ActionSheet title={menuDraft.name} actions={listActions(menuDraft)} {...menuSheet.props} />
      )}
    </>
  );
}
