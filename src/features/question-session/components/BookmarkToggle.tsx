import Bookmark from 'lucide-react-native/icons/bookmark';
import { ToggleButton, useToast } from '../../../shared/ui';
import { useStudyRecords, useStudyValue } from '../../study-records';

export function BookmarkToggle({ questionId }: { questionId: string }) {
  const studyRecords = useStudyRecords();
  const { showWriteError } = useToast();
  const isBookmarked = useStudyValue(
    snapshot => snapshot.questionStates.get(questionId)?.bookmarked ?? false,
  );
  return (
    <ToggleButton
      icon={Bookmark}
      label="保存"
      isOn={isBookmarked}
      onPress={() =>
        studyRecords
          .setBookmark(questionId, !isBookmarked)
          .catch(showWriteError)
      }
    />
  );
}
