export const loadWeeklyReviews = async () => [];
