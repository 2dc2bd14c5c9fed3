import { AppText } from '@/components/ui/AppText';
import { BACKOFF_KEY } from '@/services/forecast/backoff';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { ControlStore, LoggedRequest } from '../controlStore';
import {
  LOCATION_PERMISSIONS,
  PERMISSION_ANSWERS,
  POSITION_RESULTS,
  SERVER_MODES,
  STORAGE_FAULTS,
} from '../launchParameters';

import { ChoiceGroup } from './ChoiceGroup';

const CLOCK_STEPS_MS: Record<string, number> = {
  '−1 day': -millisecondsInDay,
  '−1 hour': -millisecondsInHour,
  '+1 hour': millisecondsInHour,
  '+1 day': millisecondsInDay,
  '+30 days': 30 * millisecondsInDay,
};
const CLOCK_RESET = 'real time';
const VISIBLE_REQUEST_COUNT = 20;

function RequestLog({ requests }: { requests: LoggedRequest[] }) {
  const totalPointCount = requests.reduce((total, { pointCount }) => total + pointCount, 0);
  return (
    <View>
      <AppText variant="strong">
        Requests: {requests.length} · Points spent: {totalPointCount}
      </AppText>
      {requests
        .slice(-VISIBLE_REQUEST_COUNT)
        .reverse()
        .map(({ id, timeMs, pointCount, outcome }) => (
          <AppText key={id} variant="caption" color="secondary">
            {new Date(timeMs).toISOString().slice(11, 19)} UTC · points: {pointCount} · {outcome}
          </AppText>
        ))}
    </View>
  );
}

export function ControlPanel({ controls, height }: { controls: ControlStore; height: number }) {
  const state = useStore(controls);
  const clockOffsetHours = Math.round(state.clockOffsetMs / millisecondsInHour);

  function stepClock(step: string) {
    const stepMs = CLOCK_STEPS_MS[step];
    controls.setState({ clockOffsetMs: stepMs ? state.clockOffsetMs + stepMs : 0 });
  }

  function setLocationPermission(locationPermission: typeof state.locationPermission) {
    // On a phone, the permission changes in Settings while the app is in the background.
    controls.setState({ locationPermission, isForeground: false });
    controls.setState({ isForeground: true });
  }

  async function endBackoff() {
    await AsyncStorage.removeItem(BACKOFF_KEY);
    controls.setState({ weatherServerMode: 'ok', launchIndex: state.launchIndex + 1 });
  }

  return (
    <ScrollView style={[styles.panel, { height }]} contentContainerStyle={styles.content}>
      <View>
        <AppText variant="heading">Mistlight preview</AppText>
        <AppText variant="caption" color="secondary">
          The weather is sample data unless the server mode is “live”. Drag the map to pan and
          scroll to zoom. Escape closes a sheet or dialog, like Android’s back button.
        </AppText>
      </View>
      <ChoiceGroup
        title="Weather server"
        options={SERVER_MODES}
        selected={state.weatherServerMode}
        onSelect={(weatherServerMode) => controls.setState({ weatherServerMode })}
      />
      <ChoiceGroup
        title="After a 429"
        options={['end the back-off']}
        selected={undefined}
        onSelect={endBackoff}
      />
      <ChoiceGroup
        title={`Clock: ${clockOffsetHours} h from real time`}
        options={[CLOCK_RESET, ...Object.keys(CLOCK_STEPS_MS)]}
        selected={state.clockOffsetMs === 0 ? CLOCK_RESET : undefined}
        onSelect={stepClock}
      />
      <ChoiceGroup
        title="Location permission"
        options={LOCATION_PERMISSIONS}
        selected={state.locationPermission}
        onSelect={setLocationPermission}
      />
      <ChoiceGroup
        title="Answer to the permission prompt"
        options={PERMISSION_ANSWERS}
        selected={state.permissionAnswer}
        onSelect={(permissionAnswer) => controls.setState({ permissionAnswer })}
      />
      <ChoiceGroup
        title="Position"
        options={POSITION_RESULTS}
        selected={state.positionResult}
        onSelect={(positionResult) => controls.setState({ positionResult })}
      />
      <ChoiceGroup
        title="Storage fault"
        options={STORAGE_FAULTS}
        selected={state.storageFault}
        onSelect={(storageFault) => controls.setState({ storageFault })}
      />
      <RequestLog requests={state.requests} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  panel: { flexGrow: 0, width: 360 },
  content: { gap: 14 },
});
