// A naive implementation that shares no code with src/stats. Days are `yyyy-MM-dd` strings.

const formatters = new Map();

/** Returns the day of `time` in `timeZone`, independently of the zone of the process. */
export function getLocalDay(time, timeZone) {
  if (!formatters.has(timeZone)) {
    formatters.set(timeZone, new Intl.DateTimeFormat('sv-SE', { timeZone }));
  }
  return formatters.get(timeZone).format(new Date(time));
}

function shiftDay(day, dayCount) {
  const date = new Date(day);
  date.setUTCDate(date.getUTCDate() + dayCount);
  return date.toISOString().slice(0, 10);
}

function listDays(firstDay, lastDay) {
  const days = [];
  for (let day = firstDay; day <= lastDay; day = shiftDay(day, 1)) {
    days.push(day);
  }
  return days;
}

function getMonday(day) {
  return shiftDay(day, -((new Date(day).getUTCDay() + 6) % 7));
}

function sumReps(sessions) {
  return sessions.reduce((sum, session) => sum + session.reps, 0);
}

export function createReference({ sessions, now, timeZone }) {
  const today = getLocalDay(now, timeZone);
  const oldestFirst = sessions
    .map(session => ({ ...session, day: getLocalDay(session.startedAt, timeZone) }))
    .sort((first, second) => Date.parse(first.startedAt) - Date.parse(second.startedAt));
  const sessionDays = [...new Set(oldestFirst.map(session => session.day))];

  function findSessions(day, filter) {
    return oldestFirst.filter(
      session => session.day === day && ['all', session.exercise].includes(filter),
    );
  }

  /** Tries every pair of active days as the bounds of a streak. */
  function getStreak(restGrace) {
    const activeDays = sessionDays.filter(
      day => day <= today && sumReps(findSessions(day, 'all')) > 0,
    );
    function isUnbroken(days) {
      const inactiveWeeks = days.filter(day => !activeDays.includes(day)).map(getMonday);
      return inactiveWeeks.length === (restGrace ? new Set(inactiveWeeks).size : 0);
    }
    const streaks = activeDays
      .flatMap((firstDay, index) => activeDays.slice(index).map(day => listDays(firstDay, day)))
      .filter(isUnbroken);
    const currentStreaks = streaks.filter(days =>
      isUnbroken(listDays(days[0], shiftDay(today, -1))),
    );
    return {
      current: Math.max(0, ...currentStreaks.map(days => days.length)),
      longest: Math.max(0, ...streaks.map(days => days.length)),
      isTodayActive: activeDays.includes(today),
    };
  }

  function getExerciseFigures(exercise) {
    const matches = oldestFirst.filter(session => session.exercise === exercise);
    const maxReps = Math.max(1, ...matches.map(session => session.reps));
    return {
      bestId: matches.find(session => session.reps === maxReps)?.id,
      lifetimeReps: sumReps(matches),
      todayReps: sumReps(findSessions(today, exercise)),
    };
  }

  /** Returns `[day, reps]` for each day of the page. */
  function getWeek(pageOffset, filter) {
    const lastDay = shiftDay(today, -7 * pageOffset);
    return listDays(shiftDay(lastDay, -6), lastDay).map(day => [
      day,
      sumReps(findSessions(day, filter)),
    ]);
  }

  /** Returns `[day, reps]` for each header and the id for each session. */
  function getHistoryItems(filter) {
    return sessionDays
      .map(day => findSessions(day, filter))
      .filter(matches => matches.length > 0)
      .flatMap(matches => [...matches.map(({ id }) => id), [matches[0].day, sumReps(matches)]])
      .reverse();
  }

  return { getStreak, getExerciseFigures, getWeek, getHistoryItems };
}
