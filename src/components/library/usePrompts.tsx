import { Fragment, useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import { createUuid } from '../../utils/createUuid';
import type { Button } from '../Button';
import { ConfirmSheet } from '../ConfirmSheet';
import { NameSheet, type NameRequest } from './NameSheet';

interface ChoiceRequest<Label> {
  readonly title: string;
  readonly message: string;
  readonly choices: readonly {
    readonly label: Label;
    readonly variant: ComponentProps<typeof Button>['variant'];
  }[];
}

/** Each resolves with the answer, or with null if the user cancels. */
export interface Prompts {
  askName(request: NameRequest): Promise<string | null>;
  askChoice<Label extends string>(request: ChoiceRequest<Label>): Promise<Label | null>;
}

/** Returns the functions that ask, and the sheet to render for the pending question. */
export function usePrompts(): [Prompts, ReactElement | null] {
  const [sheet, setSheet] = useState<ReactElement | null>(null);

  const prompts = useMemo((): Prompts => {
    function showSheet<Answer>(
      renderSheet: (answer: (value: Answer | null) => void) => ReactElement,
    ): Promise<Answer | null> {
      return new Promise(resolve => {
        const element = renderSheet(value => {
          setSheet(null);
          resolve(value);
        });
        setSheet(<Fragment key={createUuid()}>{element}</Fragment>);
      });
    }

    return {
      askName: request =>
        showSheet(answer => (
          <NameSheet {...request} onSubmit={answer} onCancel={() => answer(null)} />
        )),
      askChoice: ({ choices, ...request }) =>
        showSheet(answer => (
          <ConfirmSheet
            {...request}
            choices={choices.map(choice => ({ ...choice, onPress: () => answer(choice.label) }))}
            onCancel={() => answer(null)}
          />
        )),
    };
  }, []);

  return [prompts, sheet];
}
