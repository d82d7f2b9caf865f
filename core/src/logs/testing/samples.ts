export function nmeaSentence(body: string) {
  const checksum = [...body].reduce((sum, letter) => sum ^ letter.charCodeAt(0), 0);
  return `$${body}*${checksum.toString(16).toUpperCase().padStart(2, '0')}\r\n`;
}

/** A few made-up rows in each format. All start at 45.5° N, 73.25° W at noon on 21 June 2026, and do 72 km/h. */
export const SAMPLES = {
  racecapture: `"Interval"|"ms"|0|0|1,"Utc"|"ms"|0|0|1,"Latitude"|"Degrees"|-180.0|180.0|10,"Longitude"|"Degrees"|-180.0|180.0|10,"Speed"|"kph"|0.0|150.5|10,"RPM"|""|0|9000|5
5000,1782043200000,45.5,-73.25,72.0,6100
5100,1782043200100,45.500018,-73.25,72.25,
5200,1782043200200,45.500036,-73.25,72.5,6150
`,
  csv: `Time,Latitude,Longitude,Speed (km/h),Driver
2026-06-21T12:00:00.000Z,45.5,-73.25,72,Ann
2026-06-21T12:00:00.100Z,45.500018,-73.25,72.25,Ann
2026-06-21T12:00:00.200Z,45.500036,-73.25,72.5,Ann
`,
  vbo: `File created on 21/06/2026 @ 08:00:00

[header]
satellites
time
latitude
longitude
velocity kmh
Throttle

[channel units]
%

[laptiming]
Start +4395.00000 +2730.00000 +4395.00000 +2729.99700 ¬ Start / Finish

[column names]
sats time lat long velocity Throttle

[data]
012 120000.00 +2730.00000 +4395.00000 072.000 +5.600000E+01
012 120000.10 +2730.00108 +4395.00000 072.250 +8.442395E-02
012 120000.20 +2730.00216 +4395.00000 072.500 +1.000000E+02
`,
  racechrono: `This file is created using RaceChrono Pro v9.0.0 ( http://racechrono.com/ ).
Format,3
Created,21/06/2026,12:00

timestamp,fragment_id,lap_number,speed,latitude,longitude,speed
unix time,,,m/s,deg,deg,m/s
,,,200: obd,100: gps,100: gps,100: gps
1782043200.0,0,,19,45.5,-73.25,20
1782043200.1,0,1,19,45.500018,-73.25,20.1
1782043200.2,0,1,19,45.500036,-73.25,20.2
`,
  trackaddict: `# RaceRender Data: TrackAddict 4.0.0
# End Point: 45.500000, -73.250000  @ 10.00 deg
"Time","UTC Time","Lap","GPS_Update","Latitude","Longitude","Speed (Km/h)","Engine Speed (RPM) *OBD"
0.000,1782043200.000,0,1,45.5,-73.25,72.0,6100
0.100,1782043200.100,0,0,45.5,-73.25,72.0,6120
# Lap 0: 00:00:00.150
0.200,1782043200.200,1,1,45.500036,-73.25,72.5,6150
# Session End
`,
  aim: `"Format","AiM CSV File"
"Date","Sunday, June 21, 2026"
"Time","12:00 PM"
"Sample Rate","10"
"Beacon Markers","0.2"

"Time","GPS Speed","GPS Latitude","GPS Longitude"
"s","km/h","deg","deg"

"0.000","72.0000","45.50000000","-73.25000000"
"0.100","72.2500","45.50001800","-73.25000000"
"0.200","72.5000","45.50003600","-73.25000000"
`,
  motec: `"Format","MoTeC CSV File",,,"Workbook",""
"Log Date","21/06/2026",,,"Origin Time","0.000","s"
"Log Time","12:00:00",,,"Start Time","0.000","s"
"Sample Rate","10.000","Hz"
"Beacon Markers","0.050 0.150 "


"Time","GPS Speed","GPS Latitude","GPS Longitude"
"s","km/h","deg","deg"


"0.000","72.00","455000000","3562467296"
"0.100","72.25","455000180","3562467296"
"0.200","72.50","455000360","3562467296"
`,
  racebox: `Format,RaceBox CSV
Time,12/00/00
Lap 1, 41.000, sectors, 0,0,0,0,41.000

Record,Time,Latitude,Longitude,Speed,GForceX,Lap
1,2026-06-21T12:00:00.000Z,45.5,-73.25,44.74,0.1,0
2,2026-06-21T12:00:00.100Z,45.500018,-73.25,44.89,0.1,0
3,2026-06-21T12:00:00.200Z,45.500036,-73.25,45.05,0.1,0
`,
  haltech: `%DataLog%
DataLogVersion : 1.1
DownloadDateTime : 20260622 09:00:00
Channel : Vehicle Speed
Type : Speed
DisplayMaxMin : 3000,0
Channel : Coolant Temperature
Type : Temperature
Channel : Oil Pressure
Type : Pressure
Channel : Status
Type : Raw
Log : 20260621 12:00:00
12:00:00.000,720,3632,5013,7
12:00:00.100,722,,-2147483647,7
12:00:00.200,725,3633,1013,7
`,
  gpx: `<?xml version="1.0"?>
<gpx version="1.1"><wpt lat="45.5" lon="-73.25"><name>Start</name></wpt><trk><trkseg>
<trkpt lat="45.5" lon="-73.25"><time>2026-06-21T12:00:00Z</time><extensions><x:speed>20</x:speed></extensions></trkpt>
<trkpt lon='-73.25' lat='45.500018'><time>2026-06-21T14:00:00.1+02:00</time></trkpt>
</trkseg><trkseg>
<trkpt lat="45.500036" lon="-73.25"><time>2026-06-21T12:00:00.200</time></trkpt>
</trkseg></trk></gpx>
`,
  nmea: [
    'GNGGA,120000.00,4530.00000,N,07315.00000,W,1,09,0.9,31.5,M,,M,,',
    'GNRMC,120000.00,A,4530.00000,N,07315.00000,W,38.877,0.0,210626,,,A',
    'GPGSV,1,1,00',
    'GNRMC,120000.10,A,4530.00108,N,07315.00000,W,39.012,,210626,,,A',
    'GNRMC,120000.20,A,4530.00216,N,07315.00000,W,39.147,0.0,210626,,,A',
    'GNGGA,120000.20,4530.00216,N,07315.00000,W,1,10,0.9,31.6,M,,M,,',
  ]
    .map(nmeaSentence)
    .join(''),
};
