<preset version="1" id="eb752437-a64d-462a-8d04-addcdedbeb3c" program="51">
  <name>Steam Calliope</name>
  <category>Organs</category>
  <patch voiceMode="poly" glideMs="0" velocitySens="0" masterLevel="0.45">
    <osc enabled="true" partialCount="16" resolution="modern" level="0.53" coarse="12" fine="-62">
      <partials>1 0.1 0.26 0.04 0.07 0.01 0.02</partials>
      <env attackMs="45" decayMs="100" sustain="1" releaseMs="110"/>
    </osc>
    <osc enabled="true" partialCount="16" resolution="modern" level="0.25" coarse="0" fine="11">
      <partials>1 0.3 0.2 0.05</partials>
      <env attackMs="20" decayMs="260" sustain="0.7" releaseMs="90"/>
    </osc>
    <noise mode="white" level="0.03"/>
    <lfo shape="sine" sync="false" rateHz="7.3" division="1/4" retrigger="false"/>
    <lfo shape="sampleHold" sync="false" rateHz="9" division="1/4" retrigger="false"/>
    <delay enabled="true" sync="false" timeMs="210" division="1/8" feedback="0.1" crossFeedback="0" lpHz="3000" hpHz="400" mix="0.12"/>
    <delay enabled="false" sync="false" timeMs="375" division="1/8D" feedback="0.3" crossFeedback="0" lpHz="20000" hpHz="20" mix="0.25"/>
    <route id="95e98f5e-3ebb-46e9-8d90-49b5c7ff9d80" source="env1" destination="osc1Pitch" amount="0.05"/>
    <route id="3b85c29d-e0d9-4377-9013-e6fcd7eeab67" source="lfo1" destination="osc1Pitch" amount="0.008"/>
    <route id="853ac5a5-2e64-44df-b7b7-1e92c7ac1e5a" source="lfo2" destination="osc2Pitch" amount="0.006"/>
    <route id="e1f57390-408c-4496-9680-9ff9ada940e7" source="keyTrack" destination="osc2Pitch" amount="-0.02"/>
    <route id="01c992bf-bf2d-4584-a6b9-1b019cbe2e78" source="keyTrack" destination="osc1Level" amount="-0.16"/>
    <route id="7607e98c-ccf7-4439-bc79-c0780008657f" source="modWheel" destination="noiseLevel" amount="0.08"/>
    <route id="f0687ae7-29be-4eed-b96a-904eeceab11a" source="modWheel" destination="osc1Pitch" amount="0.012"/>
    <route id="a337d071-9605-4ccc-8b00-b2404c14733b" source="modWheel" destination="osc2Level" amount="0.15"/>
  </patch>
</preset>
