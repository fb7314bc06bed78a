<preset version="1" id="beb67fa9-382a-4a5e-8fee-612229b00792" program="119">
  <name>Rotor Wash</name>
  <category>Effects</category>
  <patch voiceMode="monoLegato" glideMs="900" velocitySens="0.4" masterLevel="0.95">
    <osc enabled="true" partialCount="16" resolution="lofi" level="0.27" coarse="-24" fine="0">
      <partials>1 0.8 0.6 0.467 0.4 0.333 0.267 0.2 0.2 0.133 0.133 0.133 0.067 0.067 0.067 0.067</partials>
      <env attackMs="350" decayMs="100" sustain="1" releaseMs="2200"/>
    </osc>
    <osc enabled="true" partialCount="32" resolution="modern" level="0.04" coarse="7" fine="0">
      <partials>0 0 0 0 0 0 0.5 0 0 0 0 1 0 0 0 0 0 0 0.35</partials>
      <env attackMs="1200" decayMs="100" sustain="1" releaseMs="2800"/>
    </osc>
    <noise mode="lofi" level="0.09"/>
    <lfo shape="saw" sync="false" rateHz="6" division="1/4" retrigger="true"/>
    <lfo shape="sine" sync="false" rateHz="0.15" division="1/4" retrigger="false"/>
    <delay enabled="true" sync="false" timeMs="6" division="1/8" feedback="0.3" crossFeedback="0" lpHz="5000" hpHz="100" mix="0.3"/>
    <delay enabled="true" sync="false" timeMs="9" division="1/8" feedback="0.3" crossFeedback="0" lpHz="5000" hpHz="100" mix="0.3"/>
    <route id="3ecfdb9f-3866-4318-8d7f-49b2bfa19b27" source="lfo1" destination="noiseLevel" amount="-0.35"/>
    <route id="6ce28e19-d0e6-4c4f-b577-46aceabbc877" source="lfo1" destination="osc1Level" amount="-0.73"/>
    <route id="6e712ae7-4030-46e0-b7e4-482cdd89b429" source="lfo1" destination="osc1Pitch" amount="-0.6"/>
    <route id="eaa4fcc1-f9fe-471e-aa92-ee704751133c" source="env1" destination="lfo1Rate" amount="0.22"/>
    <route id="de0a7632-2744-4a65-aae9-a7528a60d796" source="env2" destination="osc2Pitch" amount="0.3"/>
    <route id="230cbbe7-5ffe-4a57-9034-333347fdca16" source="lfo2" destination="delay1Time" amount="0.04"/>
    <route id="4f28a11f-63a8-4ce8-88d9-ba9ecf56f878" source="lfo2" destination="delay2Time" amount="-0.04"/>
    <route id="b6fb5ff8-ee3a-4dc9-ac61-0e5e7afb640c" source="modWheel" destination="lfo1Rate" amount="0.35"/>
  </patch>
</preset>
