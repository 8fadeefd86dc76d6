export const API_URL: string = window.location.origin;
export const MAPS_API_KEY = '';
