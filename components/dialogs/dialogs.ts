import {createContext, useContext} from 'react';
import type {IconName} from '../Icon';

export interface ConfirmOptions {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export interface Choice<Value> {
  value: Value;
  label: string;
  description?: string;
  icon?: IconName;
  isSelected?: boolean;
  isDestructive?: boolean;
}

export interface ChoiceOptions<Value> {
  title: string;
  body?: string;
  choices: Choice<Value>[];
}

export interface PromptOptions {
  title: string;
  placeholder: string;
  initialText: string;
  maxLength: number;
  isMultiline?: boolean;
}

/** Each promise settles after its sheet has closed, so the caller may navigate. */
export interface Dialogs {
  confirmAction(options: ConfirmOptions): Promise<boolean>;
  /** Resolves to null when dismissed. */
  chooseOption<Value>(options: ChoiceOptions<Value>): Promise<Value | null>;
  /** Resolves to the trimmed text, or null when cancelled. */
  promptForText(options: PromptOptions): Promise<string | null>;
}

export const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (dialogs === null) {
    throw new Error('useDialogs requires a DialogsProvider');
  }
  return dialogs;
}
