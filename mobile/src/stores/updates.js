import {
  fetchAnnouncement,
  fetchAnnouncements,
  fetchManagedUpdates,
  fetchSurvey,
  fetchSurveyResults,
  fetchSurveys,
} from '../api/updates';
import { createQuery, isCatalog } from './createQuery';

const corrections = { 'catalog.changed': isCatalog('updates') };
const results = {
  'announcement.published': true,
  'catalog.changed': ({ catalog }) => ['updates', 'updateResults'].includes(catalog),
};

export const announcementsQuery = createQuery({
  name: 'announcements',
  fetch: fetchAnnouncements,
  refetchOn: { ...corrections, 'announcement.published': true },
});

export const announcementQuery = createQuery({
  name: 'announcement',
  fetch: fetchAnnouncement,
  refetchOn: corrections,
});

export const surveysQuery = createQuery({
  name: 'surveys',
  fetch: fetchSurveys,
  refetchOn: { ...corrections, 'survey.published': true },
});

export const surveyQuery = createQuery({
  name: 'survey',
  fetch: fetchSurvey,
  refetchOn: corrections,
});

export const managedUpdatesQuery = createQuery({
  name: 'managedUpdates',
  fetch: fetchManagedUpdates,
  refetchOn: results,
  keep: 'memory',
  pauseMs: 1000,
});

export const surveyResultsQuery = createQuery({
  name: 'surveyResults',
  fetch: fetchSurveyResults,
  refetchOn: results,
  keep: 'memory',
  pauseMs: 1000,
});
