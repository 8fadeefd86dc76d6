import {expect, test} from 'vitest';
import {csv, readFile, refusalOf, rowsIn} from './support';

// Made-up rows in the layout that each tracker exports.

const fuellyHeader = (economy, trip, volume) =>
  `car_name, model, ${economy},  odometer, ${trip}, ${volume}, price, city_percentage, fuelup_date, date_added, tags, notes, missed_fuelup, partial_fuelup, latitude, longitude`;

test('Fuelly fuel-ups take the fuel-up date and the total distance', async () => {
  const file = csv(
    fuellyHeader('mpg', 'miles', 'gallons'),
    '"van","Sample Van",21.5,20410.0,310,14.4,3.19,50,2025-03-14,2025-04-01 20:00:00,"","",0,0,,',
    '"van","Sample Van",22,20100.0,300,13.6,3.09,50,2025-03-02,2025-04-01 20:01:00,"","",0,0,,',
  );
  expect(await rowsIn(file)).toEqual([
    ['2025-03-14', 20410],
    ['2025-03-02', 20100],
  ]);
});

test('a metric Fuelly file shows its unit only in other columns', async () => {
  const file = csv(
    fuellyHeader('km/l', 'km', 'litres'),
    '"van","Sample Van",12,15000.0,480,40,1.5,50,2025-03-14,2025-03-14 20:00:00,"","",0,0,,',
  );
  expect(await rowsIn(file)).toEqual([['2025-03-14', 9321]]);
});

test('a Fuelly file saved again by a spreadsheet', async () => {
  const file = `${fuellyHeader('mpg', 'miles', 'gallons')}\rvan,Sample Van,21.5,20410,310,14.4,3.19,50,3/14/14,4/1/14 20:00,,,0,0,,`;
  expect(await rowsIn(file)).toEqual([['2014-03-14', 20410]]);
});

test('Fuelly services name no unit, and mix in expenses', async () => {
  const file = csv(
    'car_name, model,  odometer, price, service_date, date_added, tags, service_type, sub_service_types, notes, latitude, longitude',
    '"van","Sample Van",20000,84.5,2025-02-01,2025-02-02 10:00:00,"","service","air_filter,engine_oil","",,',
    '"van","Sample Van",19000,,2025-01-01,2025-02-02 10:00:00,"","service","","",,',
    '"van","Sample Van",18000,600,2024-12-01,2025-02-02 10:00:00,"","expense","insurance","",,',
    '"van","Sample Van",17000,9000,2024-11-01,2025-02-02 10:00:00,"","bought","","",,',
  );
  expect(await refusalOf(file)).toMatchObject({field: 'unit'});
  expect(await rowsIn(file, {unit: 'mi'})).toEqual([
    ['2025-02-01', 20000, 'Air filter, engine oil', 8450],
    ['2025-01-01', 19000, 'Service', null],
    ['2024-12-01', 18000],
    ['2024-11-01', 17000],
  ]);
});

test("Fuelly's phone app has both kinds of row in one table", async () => {
  const file = csv(
    'Type,MPG,Date,Time,Vehicle,Odometer,Filled Up,Cost/Gallon,Gallons,Total Cost,Octane,Location,Notes,Total Cost,Services',
    'Gas,24.1,2025-05-01,4:10 PM,Van,"21,000",Full,$3.199,12.5,$39.99,87,,,$39.99,',
    'Service,,2025-05-09,16:45,Van,"21,200",,,,"$1,045.00",,,,"$1,045.00","Tires, Alignment"',
  );
  expect(await rowsIn(file)).toEqual([
    ['2025-05-01', 21000],
    ['2025-05-09', 21200, 'Tires, Alignment', 104500],
  ]);
});

test('Drivvo has sections, a broken header and three-place money', async () => {
  const file = csv(
    '##Refuelling',
    '"Odometer (km)","Date","Fuel","Total cost","Volume","Notes","Full tank" 2',
    '"32187","2025-06-20 07:00:10","Diesel","70.125","44","","Yes"',
    '',
    '##Expense',
    '"Odometer (km)","Date","Total cost","Type of expense","Notes"',
    '"31000","2025-06-01 07:00:10","5","Parking",""',
    '',
    '##Service',
    '"Odometer (km)","Date","Total cost","Type of service","Local service","Notes"',
    '"30000","2025-05-02 12:00:08","61.833","Brake Fluid","Sample Garage",""',
  );
  expect(await rowsIn(file)).toEqual([
    ['2025-06-20', 20000],
    ['2025-06-01', 19263],
    ['2025-05-02', 18641, 'Brake Fluid', 6183],
  ]);
  expect((await readFile(file)).entries[2]).toMatchObject({
    line: 11,
    work: {shop: 'Sample Garage'},
  });
});

test('Drivvo in Spanish', async () => {
  const file = csv(
    '#Vehículo',
    'Nombre,Modelo,Placa',
    'Furgo,Sample,',
    '#Servicio',
    'Odómetro (km),Fecha,Costo total,Tipo de servicio,Notas',
    '15000,24/04/2025 12:00,45.5,Cambio de aceite,',
  );
  expect(await rowsIn(file)).toEqual([
    ['2025-04-24', 9321, 'Cambio de aceite', 4550],
  ]);
});

const FUELIO_COSTS = [
  '"## CostCategories"',
  '"CostTypeID","Name","priority"',
  '"1","Service","0"',
  '"5","Parking","0"',
  '"## Costs"',
  '"CostTitle","Date","Odo","CostTypeID","Notes","Cost","RemindOdo","RemindDate","isTemplate","RepeatOdo","isIncome"',
  '"Wipers","2025-02-08 14:57","0","1","","18.0","0","2011-01-01","0","0","0"',
  '"Airport","2025-02-09 09:00","15000","5","","40.0","0","2011-01-01","0","0","0"',
  '"Oil","2025-02-10 09:00","15100","1","","50.0","0","2011-01-01","1","0","0"',
];

test('Fuelio costs take their unit from the log, and 0 is no reading', async () => {
  const file = csv(
    '"## Log"',
    '"Data","Odo (mi)","Fuel (litres)","Price (optional)"',
    '"2025-03-10 16:01","15500.0","40.2","60.1"',
    ...FUELIO_COSTS,
    '"## Category"',
    '"IdCategory","Name"',
    '"1","Private"',
  );
  expect(await rowsIn(file)).toEqual([
    ['2025-03-10', 15500],
    ['2025-02-08', null, 'Wipers', 1800],
    ['2025-02-09', 15000],
  ]);
  expect((await readFile(file)).skipped).toEqual([
    {line: 12, reason: expect.stringContaining('template')},
  ]);
});

test("Fuelio's vehicle section gives the unit and the date order", async () => {
  const file = csv(
    '"## Vehicle"',
    '"Name","DistUnit","ImportCSVDateFormat"',
    '"Van","0","dd.MM.yyyy"',
    '"## Log"',
    '"Data","Odo"',
    '"03.04.2025","15000"',
  );
  expect(await rowsIn(file)).toEqual([['2025-04-03', 9321]]);
});

test('LubeLogger readings and services', async () => {
  const readings = csv(
    'Date,InitialOdometer,Odometer,Notes,Tags,extrafield_Trip',
    '1/2/2024,900,1000,,,7',
  );
  expect(await rowsIn(readings, {unit: 'mi'})).toEqual([['2024-01-02', 1000]]);
  const services = csv(
    'Date,Description,Cost,Notes,Odometer,Tags',
    '1/2/2024,Clutch,"$1,234.56",,1000,',
  );
  expect(await rowsIn(services, {unit: 'mi'})).toEqual([
    ['2024-01-02', 1000, 'Clutch', 123456],
  ]);
});

test('a European sheet', async () => {
  const file = csv(
    'Datum;Kilometerstand;Beschreibung;Preis',
    '09.09.2011;9.135;Ölwechsel;39,25',
  );
  expect(await rowsIn(file)).toEqual([['2011-09-09', 5676, 'Ölwechsel', 3925]]);
});
