import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Blank, Loading } from '../../components/ui/Loading.jsx';
import { QueryResult } from '../../components/ui/QueryResult.jsx';
import { MapLegend } from '../../components/wave/map/MapLegend.jsx';
import { TasteMap } from '../../components/wave/map/TasteMap.jsx';
import { ChosenTrack } from '../../components/wave/MapTracks.jsx';
import { useLayout } from '../../hooks/useLayout.js';
import { useListener } from '../../hooks/useServices.js';
import { RADIUS } from '../../theme/metrics.js';
import { tasteMapQuery } from '../../wave/waveApi.js';

/** The taste map with its legend, and the track of a tapped dot. */
export function MapPanel({ pick }) {
  const { wide } = useLayout();
  const mapQuery = useQuery(tasteMapQuery(useListener().api));
  const [tapped, setTapped] = useState(null);
  const chosen = tapped?.trackId === pick?.trackId ? null : tapped;
  const shape = wide ? styles.fill : styles.nearlySquare;
  const blank = (
    <Loading style={shape}>
      <Blank width="100%" height="100%" radius={RADIUS.card} />
    </Loading>
  );
  return (
    <View style={[styles.mapPanel, wide && styles.fill]}>
      <QueryResult query={mapQuery} loading={blank}>
        {map =>
          pick ? (
            <TasteMap
              map={map}
              pick={pick}
              chosen={chosen}
              onChoose={setTapped}
              inPage={!wide}
              style={shape}
            />
          ) : (
            blank
          )
        }
      </QueryResult>
      <MapLegend hasLikes={pick?.neighbors.length > 0} />
      {chosen && (
        <View style={wide && styles.overMap}>
          <ChosenTrack trackId={chosen.trackId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  mapPanel: { gap: 12 },
  nearlySquare: { width: '100%', aspectRatio: 1.05, maxHeight: 380 },
  overMap: {
    position: 'absolute',
    top: 12,
    left: 12,
    right: 12,
    maxWidth: 380,
  },
});
