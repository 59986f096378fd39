import type { AppThunk } from '../state';
import { deleteBookmark, insertBookmark } from './article-repository';
import { feedChanged } from './slice';

export function setBookmark(articleId: string, isBookmarked: boolean): AppThunk {
  return async (dispatch, _getState, { database }) => {
    const writeBookmark = isBookmarked ? insertBookmark : deleteBookmark;
    await database.transaction((transaction) => writeBookmark(transaction, articleId));
    dispatch(feedChanged());
  };
}
