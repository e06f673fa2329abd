import {useIntl} from 'react-intl';
import {Button} from '../../components/Button';
import {EmptyState} from '../../components/EmptyState';
import {Header} from '../../components/Header';
import {Screen} from '../../components/Screen';
import {useNavigator} from '../../services/navigator';
import {IntroStep} from './IntroStep';
import {messages} from './messages';
import {PreviewStep} from './PreviewStep';
import {ProgressStep} from './ProgressStep';
import {RejectedStep} from './RejectedStep';
import {useImport} from './useImport';

export function Import() {
  const {formatMessage} = useIntl();
  const navigator = useNavigator();
  const {state, chooseFile, changeOptions, saveRecords} = useImport();

  switch (state.step) {
    case 'intro':
      return <IntroStep onChooseFile={chooseFile} />;
    case 'reading':
      return (
        <ProgressStep
          title={formatMessage(messages.reading)}
          detail={state.fileName}
        />
      );
    case 'rejected':
      return (
        <RejectedStep
          error={state.error}
          onChooseFile={chooseFile}
          onChooseDateOrder={dateOrder =>
            changeOptions(state.source, {dateOrder})
          }
        />
      );
    case 'preview':
      return (
        <PreviewStep
          state={state}
          onChangeStatus={status => changeOptions(state.source, {status})}
          onChooseFile={chooseFile}
          onConfirm={() => saveRecords(state)}
        />
      );
    case 'importing':
      return (
        <ProgressStep
          title={formatMessage(messages.importing)}
          detail={formatMessage(messages.progress, state)}
          fraction={state.processedCount / state.totalCount}
        />
      );
    case 'done': {
      const isOwned = state.status === 'owned';
      return (
        <Screen header={<Header kind="close" />}>
          <EmptyState
            art="check"
            title={formatMessage(messages.doneTitle, {count: state.addedCount})}
            body={formatMessage(messages.doneBody)}>
            <Button
              label={formatMessage(
                isOwned ? messages.showOwned : messages.showWanted,
              )}
              onPress={() =>
                navigator.selectTab(isOwned ? 'Shelf' : 'Wantlist')
              }
            />
            <Button
              variant="text"
              label={formatMessage(messages.chooseAnother)}
              onPress={chooseFile}
            />
          </EmptyState>
        </Screen>
      );
    }
  }
}
