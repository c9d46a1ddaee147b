import { useNavigation } from '@react-navigation/native';
import { getEditorRoute, type DesignTarget, type MainNavigation } from '@/app/navigation/routes';
import type { Design } from '@/domain/design';
import { useDraftActions, useEmptyContent } from '@/hooks/useDrafts';

/** Returns a function that gives a design to `target`, and opens the editor. */
export function useApplyDesign(target: DesignTarget | undefined): (design: Design) => void {
  const navigation = useNavigation<MainNavigation>();
  const getEmptyContent = useEmptyContent();
  const { createDraft, createFilledDraft, changeContent } = useDraftActions();

  /** Going back to the chooser and picking again would start a second draft. */
  function replaceChooser({ kind }: Design, draftId: string): void {
    const { routes } = navigation.getState();
    navigation.pop(routes.length - routes.findIndex(({ name }) => name === 'ChooseDesign'));
    navigation.push(getEditorRoute(kind), { draftId });
  }

  return (design) => {
    const designId = design.id;
    switch (target?.editor) {
      case undefined:
        return navigation.replace(getEditorRoute(design.kind), {
          draftId: createDraft(getEmptyContent(design)),
        });
      case null:
        return replaceChooser(
          design,
          createFilledDraft({ ...getEmptyContent(design), ...target.content }, target.guests),
        );
      case 'EditEvent':
        return navigation.popTo('EditEvent', { eventId: target.targetId, designId });
      case 'EditCard':
        return navigation.popTo('EditCard', { cardId: target.targetId, designId });
      case 'InvitationEditor':
      case 'CardEditor':
        changeContent(target.targetId, { designId });
        return navigation.popTo(target.editor, { draftId: target.targetId });
    }
  };
}
