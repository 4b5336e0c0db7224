import type { LucideIcon } from 'lucide-react-native';
import Camera from 'lucide-react-native/icons/camera';
import Compass from 'lucide-react-native/icons/compass';
import Download from 'lucide-react-native/icons/download';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import MapIcon from 'lucide-react-native/icons/map';
import MapPin from 'lucide-react-native/icons/map-pin';
import Mountain from 'lucide-react-native/icons/mountain';
import Radio from 'lucide-react-native/icons/radio';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Star from 'lucide-react-native/icons/star';
import Type from 'lucide-react-native/icons/type';

export interface AboutLink {
  label: string;
  url: string;
}

export interface AboutTopic {
  title: string;
  summary: string;
  entries: { icon: LucideIcon; heading: string; text: string; link?: AboutLink }[];
}

/** docs/privacy.md gives the basis of each statement. Change both together. */
export const PRIVACY_TOPIC: AboutTopic = {
  title: 'Privacy',
  summary: 'Directions are worked out on your phone',
  entries: [
    {
      icon: LocateFixed,
      heading: 'Your location',
      text: 'Directions, signal estimates and town searches are worked out on your phone. Cooee has no accounts, and keeps no history of where you’ve been or what you’ve searched for.',
    },
    {
      icon: MapIcon,
      heading: 'The Google map',
      text: 'When it is shown, Google receives the area in view, which can reveal roughly where you are, along with device identifiers and usage data. The offline map is drawn on your phone.',
    },
    {
      icon: Download,
      heading: 'Data updates',
      text: 'An update is one download that carries no position or identifier. The server does see your IP address.',
    },
    {
      icon: Star,
      heading: 'Favourites and custom sites',
      text: 'These are saved on your phone. iPhone backups include them. Android backup is off.',
    },
    {
      icon: Camera,
      heading: 'The camera',
      text: 'The picture in Explore is never stored or sent.',
    },
  ],
};

export const CREDITS_TOPIC: AboutTopic = {
  title: 'Data credits',
  summary: 'ACMA, NASA, Geoscape and more',
  entries: [
    {
      icon: RadioTower,
      heading: 'Transmitters',
      text: 'Based on Broadcast Transmitter Data, © Commonwealth of Australia (Australian Communications and Media Authority), CC BY 3.0 AU. Reformatted for this app.',
    },
    {
      icon: Radio,
      heading: 'Station names',
      text: 'Based on Australian Communications and Media Authority information.',
    },
    {
      icon: Mountain,
      heading: 'Terrain',
      text: 'Heights averaged from NASA’s Shuttle Radar Topography Mission (SRTM), as prepared by Jonathan de Ferranti of Viewfinder Panoramas, and from SRTM30.',
      link: { label: 'viewfinderpanoramas.org', url: 'https://viewfinderpanoramas.org/dem3.html' },
    },
    {
      icon: MapPin,
      heading: 'Towns and suburbs',
      text: 'Incorporates or developed using G-NAF © Geoscape Australia licensed by the Commonwealth of Australia under the Open Geo-coded National Address File (G-NAF) End User Licence Agreement.\nAlso adapted from GeoNames and the Australian Bureau of Statistics (ABS), CC BY 4.0.',
    },
    {
      icon: MapIcon,
      heading: 'Offline map',
      text: 'Coast, borders, roads and lakes from Natural Earth, public domain.',
    },
    {
      icon: Compass,
      heading: 'True north',
      text: 'World Magnetic Model 2025, by NOAA and the British Geological Survey, public domain.',
    },
    {
      icon: Type,
      heading: 'Typeface and icons',
      text: 'Barlow © The Barlow Project Authors, SIL Open Font License 1.1.\nLucide © Lucide Icons and Contributors, ISC License.',
    },
  ],
};
