import { usePreventRemove } from '@react-navigation/native';
import { useState } from 'react';

import { useLeaveGuard } from '../../../components/useLeaveGuard';
import ColumnsQuestion from '../components/ColumnsQuestion';
import DateOrderQuestion from '../components/DateOrderQuestion';
import ImportStart from '../components/ImportStart';
import NameQuestion from '../components/NameQuestion';
import Preview from '../components/Preview';
import Reading from '../components/Reading';
import VenueChoices from '../components/VenueChoices';
import { useFileReading } from '../useFileReading';

const QUESTIONS = { columns: ColumnsQuestion, me: NameQuestion, date_order: DateOrderQuestion };
const NO_CHOICES = { venues: {}, fallback: null };

/** One screen for every step, since the file lives in memory and no link could lead back to it. */
const ImportScreen = () => {
  const reading = useFileReading();
  const { file, answers, preview } = reading;
  // What the player has opened from the preview, to change it.
  const [changing, setChanging] = useState(null);
  const [choices, setChoices] = useState(NO_CHOICES);
  const [imported, setImported] = useState(null);

  const backToPreview = () => setChanging(null);
  usePreventRemove(Boolean(changing), backToPreview);
  const hasWork = Boolean(answers?.columns) || choices !== NO_CHOICES;
  const { confirmSheet } = useLeaveGuard(hasWork && !changing);

  const choose = () =>
    reading.choose(() => {
      setImported(null);
      setChoices(NO_CHOICES);
    });
  const answer = given => {
    backToPreview();
    reading.answer(given);
  };
  const finish = result => {
    setImported(result);
    setChoices(NO_CHOICES);
    reading.clear();
  };

  const step = () => {
    if (reading.isReading) return <Reading file={file} onCancel={reading.clear} />;
    if (changing === 'venues') {
      return (
        <VenueChoices
          preview={preview}
          choices={choices}
          onChange={setChoices}
          onDone={backToPreview}
        />
      );
    }
    const Question = QUESTIONS[changing ?? reading.question?.field];
    if (Question)
      return (
        <Question
          asked={reading.question ?? preview}
          onAnswer={answer}
          onColumns={() => setChanging('columns')}
        />
      );
    if (preview) {
      return (
        <Preview
          request={{ file, answers, ...choices }}
          preview={preview}
          onChange={field => (field === 'file' ? choose() : setChanging(field))}
          onDone={finish}
        />
      );
    }
    return (
      <ImportStart
        reading={reading}
        imported={imported}
        onChoose={choose}
        onUndone={() => setImported(null)}
      />
    );
  };

  return (
    <>
      {step()}
      {confirmSheet}
    </>
  );
};

export default ImportScreen;
