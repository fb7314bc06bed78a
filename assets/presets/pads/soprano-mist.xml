<preset version="1" id="70d6a224-0822-4db0-a0c4-d98bd2325e8a" program="81">
  <name>Soprano Mist</name>
  <category>Pads</category>
  <patch voiceMode="poly" glideMs="0" velocitySens="0.45" masterLevel="0.45">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.69" coarse="12" fine="-5">
      <partials>1 0.8 0.12 0.03 0.06 0.11 0.05 0.015</partials>
      <env attackMs="480" decayMs="900" sustain="0.9" releaseMs="1600"/>
    </osc>
    <osc enabled="true" partialCount="16" resolution="modern" level="0.38" coarse="12" fine="6">
      <partials>1 0.35 0.06 0.02 0.05 0.04 0.02</partials>
      <env attackMs="820" decayMs="900" sustain="1" releaseMs="1900"/>
    </osc>
    <noise mode="white" level="0.006"/>
    <lfo shape="sine" sync="false" rateHz="5.5" division="1/4" retrigger="false"/>
    <lfo shape="sine" sync="false" rateHz="4.8" division="1/4" retrigger="false"/>
    <delay enabled="true" sync="false" timeMs="227" division="1/8" feedback="0.22" crossFeedback="0.26" lpHz="6000" hpHz="280" mix="0.23"/>
    <delay enabled="true" sync="false" timeMs="349" division="1/8" feedback="0.22" crossFeedback="0.26" lpHz="6000" hpHz="280" mix="0.23"/>
    <route id="7e44607e-2049-4b7d-8fd9-2f8aa69ec7e0" source="lfo1" destination="osc1Pitch" amount="0.016"/>
    <route id="cdd4fe0e-7dbf-45b3-90c3-611fca973752" source="lfo2" destination="osc2Pitch" amount="0.014"/>
    <route id="41b0f40b-7746-4a63-b8a8-c5bdb70ca00b" source="keyTrack" destination="osc1Level" amount="-0.31"/>
    <route id="08040a57-6033-4bc4-87de-76bf4c979c97" source="keyTrack" destination="osc2Level" amount="-0.09"/>
    <route id="be642b40-46ef-4f97-b191-559729dc6d54" source="modWheel" destination="noiseLevel" amount="0.029"/>
    <route id="7767b3c3-9d01-4903-9f39-3d813ca45376" source="modWheel" destination="osc2Pitch" amount="0.008"/>
    <route id="5844495a-d5f1-44c2-b142-b30768bccd61" source="modWheel" destination="osc1Pitch" amount="-0.005"/>
  </patch>
</preset>
