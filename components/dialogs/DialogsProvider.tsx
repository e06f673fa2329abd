import {useMemo, useRef, useState, type ReactNode} from 'react';
import {ChoiceList} from './ChoiceList';
import {ConfirmButtons} from './ConfirmButtons';
import {DialogsContext, type Dialogs} from './dialogs';
import {PromptForm} from './PromptForm';
import {Sheet} from './Sheet';

interface OpenSheet {
  key: number;
  title: string;
  body?: string;
  hasTextInput?: boolean;
  content: ReactNode;
  isVisible: boolean;
  onClosed: () => void;
}

export function DialogsProvider({children}: {children: ReactNode}) {
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  const sheetCount = useRef(0);

  const dialogs = useMemo<Dialogs>(() => {
    function showSheet<Answer>(
      heading: Pick<OpenSheet, 'title' | 'body' | 'hasTextInput'>,
      renderContent: (onAnswer: (answer: Answer | null) => void) => ReactNode,
    ): Promise<Answer | null> {
      return new Promise(resolve => {
        let givenAnswer: Answer | null = null;
        setSheet({
          ...heading,
          key: ++sheetCount.current,
          isVisible: true,
          content: renderContent(answer => {
            givenAnswer = answer;
            setSheet(current => current && {...current, isVisible: false});
          }),
          onClosed() {
            setSheet(null);
            resolve(givenAnswer);
          },
        });
      });
    }

    return {
      confirmAction: async options =>
        (await showSheet<boolean>(options, onAnswer => (
          <ConfirmButtons {...options} onAnswer={onAnswer} />
        ))) === true,
      chooseOption: options =>
        showSheet(options, onAnswer => (
          <ChoiceList choices={options.choices} onAnswer={onAnswer} />
        )),
      promptForText: options =>
        showSheet({title: options.title, hasTextInput: true}, onAnswer => (
          <PromptForm {...options} onAnswer={onAnswer} />
        )),
    };
  }, []);

  return (
    <DialogsContext value={dialogs}>
      {children}
      {sheet && (
        <Sheet
          key={sheet.key}
          title={sheet.title}
          body={sheet.body}
          hasTextInput={sheet.hasTextInput}
          isVisible={sheet.isVisible}
          onClosed={sheet.onClosed}>
          {sheet.content}
        </Sheet>
      )}
    </DialogsContext>
  );
}
