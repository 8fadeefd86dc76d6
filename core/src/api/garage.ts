import {garageRefusals} from '../garage/problems';
import {endpoint} from './endpoint';
import {byId, done} from './fields';
import {
  intervalChange,
  newInterval,
  newReading,
  newService,
  newVehicle,
  readingChange,
  serviceChange,
  vehicleChange,
  warningsChange,
} from './garageInput';
import {
  intervalForecast,
  mileageLog,
  service,
  serviceInterval,
  vehicle,
  warnings,
} from './garageViews';
import {pageOf, pageQuery} from './page';

const readingRefusals = [
  garageRefusals.odometer_too_low,
  garageRefusals.odometer_too_high,
  garageRefusals.jump_unconfirmed,
  garageRefusals.future_date,
];
const intervalRefusals = [
  garageRefusals.future_date,
  garageRefusals.last_done_ahead,
];

export const listVehicles = endpoint({
  method: 'GET',
  path: '/vehicles',
  access: 'driver',
  summary: "The driver's vehicles, in the order added",
  query: pageQuery,
  reply: pageOf(vehicle),
});

export const addVehicle = endpoint({
  method: 'POST',
  path: '/vehicles',
  access: 'driver',
  summary: 'Add a vehicle with its first reading',
  body: newVehicle,
  reply: vehicle,
  refusals: [garageRefusals.garage_full],
});

export const readVehicle = endpoint({
  method: 'GET',
  path: '/vehicles/:id',
  access: 'driver',
  summary: 'A vehicle, with its odometer and miles a day',
  params: byId,
  reply: vehicle,
});

export const changeVehicle = endpoint({
  method: 'PATCH',
  path: '/vehicles/:id',
  access: 'driver',
  summary: "Change a vehicle's details",
  params: byId,
  body: vehicleChange,
  reply: vehicle,
});

export const deleteVehicle = endpoint({
  method: 'DELETE',
  path: '/vehicles/:id',
  access: 'driver',
  summary: 'Delete a vehicle with its history, intervals and reminders',
  params: byId,
  reply: done,
});

export const listMileage = endpoint({
  method: 'GET',
  path: '/vehicles/:id/mileage',
  access: 'driver',
  summary: 'Readings, newest first',
  params: byId,
  query: pageQuery,
  reply: pageOf(mileageLog),
});

export const logMileage = endpoint({
  method: 'POST',
  path: '/vehicles/:id/mileage',
  access: 'driver',
  summary: 'Log a reading, or a replaced odometer',
  params: byId,
  body: newReading,
  reply: mileageLog,
  refusals: readingRefusals,
});

export const readMileage = endpoint({
  method: 'GET',
  path: '/mileage/:id',
  access: 'driver',
  summary: 'A reading',
  params: byId,
  reply: mileageLog,
});

export const correctMileage = endpoint({
  method: 'PATCH',
  path: '/mileage/:id',
  access: 'driver',
  summary: 'Correct a reading',
  params: byId,
  body: readingChange,
  reply: mileageLog,
  refusals: [...readingRefusals, garageRefusals.service_reading],
});

export const deleteMileage = endpoint({
  method: 'DELETE',
  path: '/mileage/:id',
  access: 'driver',
  summary: 'Delete a reading',
  params: byId,
  reply: done,
  refusals: [garageRefusals.only_reading, garageRefusals.service_reading],
});

export const listIntervals = endpoint({
  method: 'GET',
  path: '/vehicles/:id/intervals',
  access: 'driver',
  summary: 'Service intervals, most urgent first',
  params: byId,
  query: pageQuery,
  reply: pageOf(serviceInterval),
});

export const addInterval = endpoint({
  method: 'POST',
  path: '/vehicles/:id/intervals',
  access: 'driver',
  summary: 'Add a service interval',
  params: byId,
  body: newInterval,
  reply: serviceInterval,
  refusals: [...intervalRefusals, garageRefusals.garage_full],
});

export const readInterval = endpoint({
  method: 'GET',
  path: '/intervals/:id',
  access: 'driver',
  summary: 'A service interval, with when it is due',
  params: byId,
  reply: serviceInterval,
});

export const readForecast = endpoint({
  method: 'GET',
  path: '/intervals/:id/forecast',
  access: 'driver',
  summary: 'The estimated due date, with its likely range',
  params: byId,
  reply: intervalForecast,
});

export const changeInterval = endpoint({
  method: 'PATCH',
  path: '/intervals/:id',
  access: 'driver',
  summary: 'Change a service interval',
  params: byId,
  body: intervalChange,
  reply: serviceInterval,
  refusals: intervalRefusals,
});

export const deleteInterval = endpoint({
  method: 'DELETE',
  path: '/intervals/:id',
  access: 'driver',
  summary: 'Delete a service interval and its reminders',
  params: byId,
  reply: done,
});

export const listServices = endpoint({
  method: 'GET',
  path: '/vehicles/:id/services',
  access: 'driver',
  summary: 'Services done, newest first',
  params: byId,
  query: pageQuery,
  reply: pageOf(service),
});

export const logService = endpoint({
  method: 'POST',
  path: '/vehicles/:id/services',
  access: 'driver',
  summary: 'Mark intervals done. The service also counts as a reading',
  params: byId,
  body: newService,
  reply: service,
  refusals: readingRefusals,
});

export const readService = endpoint({
  method: 'GET',
  path: '/services/:id',
  access: 'driver',
  summary: 'A service',
  params: byId,
  reply: service,
});

export const correctService = endpoint({
  method: 'PATCH',
  path: '/services/:id',
  access: 'driver',
  summary: 'Correct a service',
  params: byId,
  body: serviceChange,
  reply: service,
  refusals: readingRefusals,
});

export const undoService = endpoint({
  method: 'DELETE',
  path: '/services/:id',
  access: 'driver',
  summary: 'Undo a service',
  params: byId,
  reply: done,
});

export const readWarnings = endpoint({
  method: 'GET',
  path: '/notification-preferences',
  access: 'driver',
  summary: 'How many days and miles ahead reminders come',
  reply: warnings,
});

export const changeWarnings = endpoint({
  method: 'PATCH',
  path: '/notification-preferences',
  access: 'driver',
  summary: 'Change how far ahead reminders come',
  body: warningsChange,
  reply: warnings,
});
